import { basename } from 'node:path';
import { suites } from '../contract/engine';
import { samples } from '../contract/engine/samples';
import { testInBrowser } from '../contract/web/runner';
import { test } from './support';

test.beforeEach(({ page }) =>
  page.route('**/samples/*', async (route, request) =>
    route.fulfill({ body: await samples[basename(request.url())]() }),
  ),
);

testInBrowser(require.resolve('../contract/web/enginePage'), suites);
