import { configure } from '@testing-library/react-native';

import { runCleanups } from './cleanups';

// Only a failing test waits this long; the margin is for slow CI machines.
configure({ asyncUtilTimeout: 20_000 });

afterEach(runCleanups);
