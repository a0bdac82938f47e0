import { createStore } from 'zustand/vanilla';
import { parkLoopAt } from '../sample/parkLoop.js';

const TICK_MS = 250;

/** The stand-in GPS. It follows the browser, walks a made-up loop or replays a trace, and can hurry the clock. */
export function createReceiver(world, clock) {
  const replay = createStore(() => ({ name: null, fixes: [], played: 0 }));
  let deliver;
  let lastFixAt = +clock.now();
  let replayOffset = null;
  let browserWatch = null;

  const skip = (ms) => world.setState(({ clockAheadMs }) => ({ clockAheadMs: clockAheadMs + ms }));

  function loopFixesUntil(time, speedMps) {
    const { accuracyM, alongM } = world.getState();
    const fixes = [];
    while (lastFixAt + 1000 <= time) {
      lastFixAt += 1000;
      fixes.push({
        ...parkLoopAt(alongM + (fixes.length + 1) * speedMps),
        t: lastFixAt,
        acc: accuracyM,
        speed: speedMps,
      });
    }
    if (fixes.length > 0) world.setState({ alongM: alongM + fixes.length * speedMps });
    return fixes;
  }

  function traceFixesUntil(time) {
    const { fixes, played } = replay.getState();
    if (played === fixes.length) return [];
    replayOffset ??= time - fixes[played].t;
    const due = fixes.slice(played).filter(({ t }) => t + replayOffset <= time);
    replay.setState({ played: played + due.length });
    if (played + due.length === fixes.length) world.setState({ rate: 1 });
    return due.map((fix) => ({ ...fix, t: fix.t + replayOffset }));
  }

  function followBrowser(wanted) {
    if (wanted === (browserWatch !== null)) return;
    if (!wanted) navigator.geolocation.clearWatch(browserWatch);
    const take = ({ coords }) =>
      deliver([
        { lat: coords.latitude, lng: coords.longitude, t: +clock.now(), acc: coords.accuracy, speed: coords.speed },
      ]);
    browserWatch = wanted ? navigator.geolocation.watchPosition(take, null, { enableHighAccuracy: true }) : null;
  }

  function tick() {
    const { updating, permission, servicesOn, source, rate, speedMps } = world.getState();
    const receiving = updating && servicesOn && permission !== 'denied';
    followBrowser(receiving && source === 'browser');
    if (receiving && rate > 1) skip((rate - 1) * TICK_MS);

    const time = +clock.now();
    if (receiving && source === 'loop') deliver(loopFixesUntil(time, speedMps));
    else lastFixAt = time;
    if (receiving && source === 'trace') deliver(traceFixesUntil(time));
    else replayOffset = null;
  }

  return {
    replay,
    skip,

    deliverTo(takeFixes) {
      deliver = takeFixes;
      setInterval(tick, TICK_MS);
    },

    loadTrace({ name = 'trace', fixes }) {
      replayOffset = null;
      replay.setState({ name, fixes: [...fixes].sort((a, b) => a.t - b.t), played: 0 });
      world.setState({ source: 'trace' });
    },

    /** Covers the next stretch of the loop at once. */
    travel(seconds, speedMps = world.getState().speedMps) {
      lastFixAt = +clock.now();
      skip(seconds * 1000);
      const fixes = loopFixesUntil(+clock.now(), speedMps);
      return world.getState().updating && deliver(fixes);
    },
  };
}
