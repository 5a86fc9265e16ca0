import { writeFileSync } from 'node:fs';

import { RECORD_SCHEMAS } from '@/types/workshop';

import { formatGuardModule } from './formatGuardModule';
import { GUARD_MODULE_PATH } from './guardModulePath';

writeFileSync(GUARD_MODULE_PATH, formatGuardModule(RECORD_SCHEMAS));
