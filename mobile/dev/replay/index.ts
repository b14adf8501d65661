import { runCommand } from '../data/runCommand';
import { runReplay } from './runReplay';

runCommand(() => console.log(runReplay(process.argv.slice(2))));
