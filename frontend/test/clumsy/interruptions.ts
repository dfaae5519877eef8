// What comes between the person and their work.
import { MINUTE_MS } from '@csc/domain';
import { act } from '@testing-library/react-native';
import { relaunch, server, setOnline } from '../app';
import { network, setAppState } from '../device';
import type { Hands } from './hands';
import type { Job, Move } from './job';
import type { Tally } from './tally';

export function interruptions(hands: Hands, job: Job, colleague, tally: Tally): Move[] {
  const told = (weight: number, words: string, happen: () => unknown): Move => [
    weight,
    () => {
      hands.story.push(words);
      tally.add('interruptions');
      return happen();
    },
  ];

  /** No timer fires on a sleeping phone. */
  async function sleep(minutes: number) {
    await act(async () => setAppState('background'));
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    await act(async () => setAppState('active'));
  }

  function restart() {
    relaunch();
    hands.desk.becomeUnknown();
  }

  /** Their phone has signal of its own. */
  async function letColleagueAct() {
    server.setOffline(false);
    hands.story.push(`a colleague ${await job.colleagueActs(colleague)}`);
    server.setOffline(!network.isOnline());
    tally.add('changes by a colleague');
  }

  const isOnline = network.isOnline();
  return [
    told(2, 'pauses for 5 seconds', () => hands.wait(5000)),
    told(1.5, 'waits for the next sync', () => hands.wait(31_000)),
    told(0.3, 'idles for over 5 minutes', () => hands.wait(5.2 * MINUTE_MS)),
    told(1, 'looks at another app for a minute', () => sleep(1)),
    told(0.6, 'lets the phone sleep for 6 minutes', () => sleep(6)),
    told(0.7, 'lets the phone lock', () => sleep(16)),
    told(0.7, 'restarts the app', restart),
    told(isOnline ? 1 : 3, `${isOnline ? 'loses' : 'regains'} signal`, () => setOnline(!isOnline)),
    [1.5, letColleagueAct],
  ];
}
