export const sync = {
  start: {
    title: 'Plan at home, steer on board',
    text: 'Create a key on one device and enter it on the others. No account is needed.',
    create: 'Create a key',
  },
  join: {
    title: 'Enter a key',
    hint: 'Type or paste it from the other device. Capitals and hyphens do not matter.',
    merges:
      'The data on this device is merged with that on the others. If both have vessel details, the synced ones are kept.',
    confirm: 'Start syncing',
    unknown: 'The server does not know this key. Compare it with the one on the other device.',
    done: 'The key was accepted.',
  },
  key: {
    title: 'Sync key',
    hint: 'Enter it on your other devices. Whoever has it can read, change and erase your data, and a lost key cannot be recovered.',
    copy: 'Copy',
    share: 'Share',
    copyFailed: 'The key could not be copied. Select it and copy it by hand.',
    message: 'Alidade sync key: %{key}',
  },
  state: {
    off: 'Off',
    starting: 'Reading the key…',
    syncing: 'Syncing…',
    synced: 'Synced %{when}',
    waiting: 'Waiting for the server',
    paused: 'Sync paused',
  },
  pause: {
    otherServer: 'Server address changed',
    unknownKey: 'Key not known',
    unknownCursor: 'Server was reset',
    quotaFull: 'No room on the server',
  },
  last: 'Last sync: %{date}, %{time}',
  upToDate: 'Up to date',
  never: 'Not synced yet',
  waiting: {
    one: '%{count} change waiting',
    other: '%{count} changes waiting',
  },
  noneWaiting: 'No changes waiting',
  setAside: {
    one: '%{count} item from another device could not be read. Check for an app update.',
    other: '%{count} items from other devices could not be read. Check for an app update.',
  },
  now: 'Sync now',
  busy: 'One moment…',
  registerAgain: 'Register the key again',
  moveKey: 'Use the key on %{address}',
  goBack: 'Go back to %{address}',
  problems: {
    notAKey: 'A key has 26 letters and digits, and no U. Check what you entered.',
    storage: 'This device could not save the change. Check that it has free space, and try again.',
    noServer:
      'Sync needs a server address. Without one, you can pass on routes, tracks and marks as GPX files.',
    otherServer:
      'The server address has changed, and the key is not sent there until you agree. That server then gets all your synced data, and the old one keeps its copy. Change the address on your other devices too.',
    unknownKey:
      'The server no longer knows this key. Its copy may have been erased from another device. Your data is still here, and registering the key again sends it to the server.',
    unknownCursor:
      'The server was reset to an earlier state. Your data is still here. Try again to sync all of it afresh.',
    quotaFull: 'Your %{size}\u00a0MB on the server are used up. Export old trips and delete them.',
    pushTooLarge:
      'The server refused an upload as too large. Ask whoever runs it to allow %{size}\u00a0MB.',
  },
  privacy: {
    title: 'What the server can read',
    sent: 'With sync on, it stores your routes, marks, saved trips with their log entries, crew, watch schedule, vessel details, refuellings, and the times, distances and fuel used under engine.',
    readable: 'They are not encrypted there, so whoever runs the server can read them.',
    kept: 'The track being recorded, AIS targets, stored charts and settings stay on this device.',
  },
  stopHere: {
    action: 'Stop syncing on this device',
    question: 'Stop syncing here?',
    text: 'This device keeps its data and forgets the key, and changes still waiting are not sent. The other devices carry on. You need the key to come back, or to erase the server’s copy.',
    confirm: 'Stop syncing',
    done: 'This device no longer syncs.',
  },
  eraseServerCopy: {
    action: 'Erase the server’s copy',
    question: 'Erase the server’s copy?',
    text: 'The server erases the key and all that it holds for it. This cannot be undone. Every device keeps its own data and stops syncing.',
    confirm: 'Erase the copy',
    done: 'The server’s copy was erased.',
  },
  redrawn: {
    title: 'Route changed on another device',
    text: 'You are still following the old version.',
    accept: 'Follow the new one',
    decline: 'Keep this one',
  },
  editor: {
    changed: 'Another device has changed this route. Your changes here take priority.',
    deleted: 'Another device has deleted this route. Saving brings it back.',
  },
} as const;
