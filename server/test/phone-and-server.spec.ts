import { simulate } from '../../test/simulation/simulate';
import { describeSyncContract } from '../../test/support/syncContract';
import { useRealBackend } from './real-backend';

const SEEDS = Number(process.env.SEEDS ?? 6);

const newBackend = useRealBackend();

describeSyncContract(newBackend);

it.each(Array.from({ length: SEEDS }, (_, index) => index + 1))(
  'keeps every promise to three devices in simulation %i',
  seed => expect(simulate(seed, newBackend())).resolves.toBeDefined(),
);
