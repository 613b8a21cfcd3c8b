import { suites } from '../io';
import * as transferSteps from '../transfer';
import { offerCases, rig } from './rig';

offerCases(suites, rig);
Object.assign(window, { rig, transferSteps });
