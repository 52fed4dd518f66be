import { memoryBackend } from './backend';
import { describeSyncContract } from './syncContract';

describeSyncContract(memoryBackend);
