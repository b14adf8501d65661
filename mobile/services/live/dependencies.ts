import type { RunStore } from '../../stores/runStore';
import type { ApiClient } from '../api/apiClient';
import type { CoreServices } from '../coreServices';
import type { RunController } from '../run/runController';
import type { DocumentStore } from '../storage/documentStore';
import type { AccountData } from '../sync/accountData';
import type { LiveConnection } from './connection';

export interface LiveDependencies extends CoreServices, AccountData {
  api: ApiClient;
  connection: LiveConnection;
  documents: DocumentStore;
  runController: RunController;
  runStore: RunStore;
}
