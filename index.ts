import { createExpoServices } from '@/services/expoServices';
import { startApp } from '@/startApp';
import { asyncStorageAdapter } from '@/storage/asyncStorageAdapter';

import { noOpUsageSink } from './dev/noOpUsageSink';

startApp(asyncStorageAdapter, createExpoServices(noOpUsageSink));
