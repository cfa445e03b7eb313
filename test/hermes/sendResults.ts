// Runs on Hermes.

import { runMain, sendResult } from '../../bench/hermes/messages';
import { COMPUTATION_NAMES, runComputation } from './computations';

runMain(() => COMPUTATION_NAMES.forEach((name) => sendResult([name, runComputation(name)])));
