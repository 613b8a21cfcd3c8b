import { json } from 'node:stream/consumers';
import * as v from 'valibot';
import { faults, makePdf, type Host } from '@/test/host';
import { FIXTURE_NAME, HostSwitchesSchema, SWITCHES_NAME, type HostSwitches } from './hostSwitches';

const SLOW_BYTES_PER_SECOND = 200_000;
const AT_REST = v.parse(HostSwitchesSchema, {});

type Name = keyof HostSwitches;

/** Lets the fault panel work this host. `usualSpeed` is what a slow link goes back to. */
export function addPanelRoutes(host: Host, usualSpeed = Infinity): void {
  /** Each turns its fault on, and returns what turns it off. */
  const effects: Record<Name, (switches: HostSwitches) => () => void> = {
    slowLink() {
      host.throttle(SLOW_BYTES_PER_SECOND);
      return () => host.throttle(usualSpeed);
    },
    offline() {
      host.setOffline(true);
      return () => host.setOffline(false);
    },
    ignoreRanges: () => host.fail(faults.ignoreRange()),
    httpError: ({ httpError }) => host.fail(faults.httpError(Number(httpError))),
    damagedFile: () => host.fail(faults.damaged()),
    newEdition() {
      const restore = host.checkpoint();
      for (const { id } of host.books()) host.newEdition(id);
      return restore;
    },
  };

  const undo = new Map<Name, (() => void) | null>();
  let current = AT_REST;

  function apply(body: unknown) {
    const next = v.parse(HostSwitchesSchema, body);
    const changed = (Object.keys(effects) as Name[]).filter((name) => next[name] !== current[name]);
    current = next;
    for (const name of changed) {
      undo.get(name)?.();
      undo.set(name, next[name] === AT_REST[name] ? null : effects[name](next));
    }
    return { catalogChanged: changed.includes('newEdition') };
  }

  host.throttle(usualSpeed);
  host.route(`/${SWITCHES_NAME}`, (request, response) =>
    json(request)
      .then(apply)
      .then(
        (outcome) => response.end(JSON.stringify(outcome)),
        (error: Error) => response.writeHead(400, { 'content-type': 'text/plain' }).end(error.message),
      ),
  );
  host.route(`/${FIXTURE_NAME}`, (_request, response) =>
    response.end(makePdf({ pages: ['This page came from the fixture Extractor.'] })),
  );
}
