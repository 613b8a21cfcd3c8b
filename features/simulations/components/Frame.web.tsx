import { useEffect, useEffectEvent } from 'react';
import { SIMULATIONS } from '../lib/simulations';
import type { FrameProps } from './frameProps';

// A page's policy can only tighten, so it names the sites of all simulations at once.
const SITES = new Set(
  SIMULATIONS.flatMap((one) => [one, one.arabic ?? one]).map(({ url }) => new URL(url).origin),
);

/** Shows a simulation in a sandbox that can open no window and reach no other site. */
export function Frame({ url, title, onLoad, onFail }: FrameProps) {
  const fail = useEffectEvent(onFail);

  // A frame reports its own error page as loaded, so the site is asked separately.
  useEffect(() => {
    const probe = new AbortController();
    fetch(url, {
      method: 'HEAD',
      mode: 'no-cors',
      referrerPolicy: 'no-referrer',
      signal: probe.signal,
    }).catch(() => {
      if (!probe.signal.aborted) fail();
    });
    return () => probe.abort();
  }, [url]);

  return (
    <>
      <meta httpEquiv="Content-Security-Policy" content={`frame-src ${[...SITES].join(' ')}`} />
      <iframe
        src={url}
        title={title}
        sandbox="allow-scripts allow-same-origin"
        allow="fullscreen"
        referrerPolicy="no-referrer"
        onLoad={onLoad}
        style={{ flex: 1, border: 0 }}
      />
    </>
  );
}
