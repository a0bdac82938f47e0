import { useStore } from 'zustand';
import { useTask } from '../../src/hooks/useTask.js';

const ANSWERS = [
  ['always', 'Always'],
  ['foreground', 'While using the app'],
  ['approximate', 'Approximate only'],
  ['denied', 'Denied'],
];

const GROUPS = {
  Movement: [
    [
      'source',
      'Location source',
      [
        ['loop', 'Made-up park loop'],
        ['trace', 'Trace file'],
        ['browser', 'This browser'],
        ['none', 'No signal'],
      ],
    ],
    [
      'speedMps',
      'Speed on the loop',
      [
        [0, 'Standing'],
        [1.4, 'Walking'],
        [3, 'Running'],
        [6, 'Cycling'],
      ],
    ],
    [
      'accuracyM',
      'Accuracy on the loop',
      [
        [6, '6 m'],
        [20, '20 m'],
        [60, '60 m'],
      ],
    ],
    [
      'rate',
      'Clock while recording',
      [
        [1, 'Real time'],
        [10, '10 times faster'],
        [60, '60 times faster'],
        [600, '600 times faster'],
      ],
    ],
  ],
  Phone: [
    ['permission', 'Location permission', [['unasked', 'Not asked yet'], ...ANSWERS]],
    ['answer', 'Answer to the prompt', ANSWERS],
    [
      'servicesOn',
      'Location services',
      [
        [true, 'On'],
        [false, 'Off'],
      ],
    ],
    [
      'online',
      'Network',
      [
        [true, 'Connected'],
        [false, 'Airplane mode'],
      ],
    ],
    [
      'storageFull',
      'Storage',
      [
        [false, 'Has room'],
        [true, 'Full'],
      ],
    ],
  ],
};

function Setting({ world, name, label, options }) {
  const value = useStore(world, (state) => state[name]);
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={({ target }) => world.setState({ [name]: options[target.selectedIndex][0] })}
      >
        {options.map(([option, text]) => (
          <option key={text} value={String(option)}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

function TracePicker({ controls }) {
  const { name, fixes, played } = useStore(controls.replay);
  const load = useTask(async (file) => controls.loadTrace(JSON.parse(await file.text())));
  const progress = name
    ? `${name}: ${played} of ${fixes.length} fixes played`
    : 'It plays while a session is recording.';
  return (
    <fieldset>
      <legend>Replay</legend>
      <input type="file" aria-label="Trace file" accept=".json" onChange={({ target }) => load.run(target.files[0])} />
      <p>
        {load.error ? 'That is not a trace. It must be JSON: { "fixes": [{ lat, lng, t, acc, speed }] }.' : progress}
      </p>
    </fieldset>
  );
}

export function Panel({ controls, settings }) {
  const { world } = controls;
  const minutesAhead = useStore(world, (state) => Math.round(state.clockAheadMs / 60_000));
  const lastOpened = useStore(world, (state) => state.lastOpened);
  return (
    <details open={window.matchMedia('(min-width: 800px)').matches}>
      <summary>Stand-ins</summary>
      {Object.entries(GROUPS).map(([legend, group]) => (
        <fieldset key={legend}>
          <legend>{legend}</legend>
          {group.map(([name, label, options]) => (
            <Setting key={name} world={world} name={name} label={label} options={options} />
          ))}
        </fieldset>
      ))}
      <TracePicker controls={controls} />
      {minutesAhead > 0 && (
        <p>
          The clock is {minutesAhead} min ahead.{' '}
          <button onClick={() => world.setState({ clockAheadMs: 0 })}>Put it right</button>
        </p>
      )}
      {lastOpened && <p>The phone would open: {lastOpened}</p>}
      {settings.inboxUrl && (
        <fieldset>
          <legend>Mail and logins</legend>
          <a href={settings.inboxUrl} target="_blank" rel="noreferrer">
            Open the inbox
          </a>
          <pre>{settings.logins}</pre>
        </fieldset>
      )}
    </details>
  );
}
