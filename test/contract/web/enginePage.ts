import { createEngine } from '@/platform/engine.web';
import { suites } from '../engine';
import { offerCases, rig } from './rig';

const engines: Worker[] = [];

window.Worker = class extends Worker {
  constructor(url, options) {
    super(url, options);
    if (url.includes('engine')) engines.push(this);
  }
};

offerCases(suites, {
  ...rig,
  ...createEngine(rig.volumes, rig.files),
  sample: (name) => rig.load(`/samples/${name}`),
  killEngine: () => engines.splice(0).forEach((worker) => worker.dispatchEvent(new ErrorEvent('error'))),
});
