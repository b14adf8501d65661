import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner, Chip, type IconName } from '../../../components/ui';
import type { Preview } from '../../preview';
import type { Crowd } from '../crowd';
import { ChipRow } from './ControlRows';

interface CrowdAction {
  label: string;
  icon: IconName;
  method: keyof Crowd;
}

const ACTIONS_BY_GROUP: Record<string, CrowdAction[]> = {
  People: [
    { label: 'Add supporter', icon: 'person-add', method: 'addSupporter' },
    { label: 'Add squad runner', icon: 'people', method: 'addSquadRunner' },
    { label: 'Remove all', icon: 'close', method: 'removeCrowd' },
  ],
  'A supporter': [
    { label: 'Sends a message', icon: 'chatbubble', method: 'sendSupporterMessage' },
    { label: 'Cheers', icon: 'heart', method: 'sendSupporterCheer' },
    { label: 'Pins a message ahead', icon: 'gift', method: 'pinSupporterMessage' },
    { label: 'Waits ahead', icon: 'location', method: 'saveSupporterSpot' },
  ],
};

export function CrowdControls({ preview }: { preview: Preview }): ReactElement {
  const action = useMutation({
    mutationFn: (method: keyof Crowd) => preview.handle[method](),
    scope: { id: 'crowd' },
  });

  return (
    <>
      {action.error && <Banner tone="error" message={action.error.message} />}
      {Object.entries(ACTIONS_BY_GROUP).map(([group, actions]) => (
        <ChipRow key={group} label={group}>
          {actions.map(({ method, ...chipProps }) => (
            <Chip key={method} {...chipProps} onPress={() => action.mutate(method)} />
          ))}
        </ChipRow>
      ))}
    </>
  );
}
