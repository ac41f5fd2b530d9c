import type { Translation } from '../../keys';

export const sync: Translation<'sync'> = {
  start: {
    title: 'Zu Hause planen, an Bord steuern',
    text: 'Erstellen Sie auf einem Gerät einen Schlüssel und geben Sie ihn auf den anderen ein. Ein Konto ist nicht nötig.',
    create: 'Schlüssel erstellen',
  },
  join: {
    title: 'Schlüssel eingeben',
    hint: 'Vom anderen Gerät abtippen oder einfügen. Großschreibung und Bindestriche spielen keine Rolle.',
    merges:
      'Die Daten dieses Geräts werden mit denen der anderen zusammengeführt. Gibt es auf beiden Seiten Schiffsdaten, gelten die bereits abgeglichenen.',
    confirm: 'Abgleich starten',
    unknown:
      'Der Server kennt diesen Schlüssel nicht. Vergleichen Sie ihn mit dem auf dem anderen Gerät.',
    done: 'Der Schlüssel wurde angenommen.',
  },
  key: {
    title: 'Schlüssel für den Abgleich',
    hint: 'Geben Sie ihn auf Ihren anderen Geräten ein. Wer ihn hat, kann Ihre Daten lesen, ändern und löschen. Ein verlorener Schlüssel lässt sich nicht wiederherstellen.',
    copy: 'Kopieren',
    share: 'Teilen',
    copyFailed: 'Der Schlüssel ließ sich nicht kopieren. Markieren und kopieren Sie ihn von Hand.',
    message: 'Schlüssel für den Abgleich in Alidade: %{key}',
  },
  state: {
    off: 'Aus',
    starting: 'Schlüssel wird gelesen…',
    syncing: 'Abgleich läuft…',
    synced: 'Abgeglichen: %{when}',
    waiting: 'Warten auf den Server',
    paused: 'Abgleich pausiert',
  },
  pause: {
    otherServer: 'Serveradresse geändert',
    unknownKey: 'Schlüssel unbekannt',
    unknownCursor: 'Server zurückgesetzt',
    quotaFull: 'Kein Platz auf dem Server',
  },
  last: 'Zuletzt: %{date}, %{time}',
  upToDate: 'Auf dem neuesten Stand',
  never: 'Noch nicht abgeglichen',
  waiting: {
    one: '%{count} Änderung offen',
    other: '%{count} Änderungen offen',
  },
  noneWaiting: 'Keine Änderung offen',
  setAside: {
    one: '%{count} Datensatz eines anderen Geräts war nicht lesbar. Prüfen Sie, ob es ein App-Update gibt.',
    other:
      '%{count} Datensätze anderer Geräte waren nicht lesbar. Prüfen Sie, ob es ein App-Update gibt.',
  },
  now: 'Jetzt abgleichen',
  busy: 'Einen Moment…',
  registerAgain: 'Schlüssel neu anmelden',
  moveKey: 'Schlüssel auf %{address} verwenden',
  goBack: 'Zurück zu %{address}',
  problems: {
    notAKey: 'Ein Schlüssel hat 26 Buchstaben und Ziffern, aber kein U. Prüfen Sie die Eingabe.',
    storage:
      'Das Gerät konnte die Änderung nicht speichern. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
    noServer:
      'Der Abgleich braucht eine Serveradresse. Ohne sie lassen sich Routen, Tracks und Markierungen als GPX-Dateien weitergeben.',
    otherServer:
      'Die Serveradresse hat sich geändert. Der Schlüssel geht erst dorthin, wenn Sie zustimmen. Dieser Server erhält dann alle abgeglichenen Daten, der alte behält seine Kopie. Ändern Sie die Adresse auch auf Ihren anderen Geräten.',
    unknownKey:
      'Der Server kennt diesen Schlüssel nicht mehr. Vielleicht hat ein anderes Gerät die Serverkopie gelöscht. Ihre Daten sind noch hier und gehen beim Neuanmelden wieder an den Server.',
    unknownCursor:
      'Der Server wurde auf einen früheren Stand zurückgesetzt. Ihre Daten sind noch hier. Versuchen Sie es erneut, um alles neu abzugleichen.',
    quotaFull:
      'Ihr Speicherplatz auf dem Server (%{size}\u00a0MB) ist belegt. Exportieren und löschen Sie alte Fahrten.',
    pushTooLarge:
      'Der Server hat einen Upload als zu groß abgelehnt. Bitten Sie den Betreiber, %{size}\u00a0MB zuzulassen.',
  },
  privacy: {
    title: 'Was der Server lesen kann',
    sent: 'Bei aktivem Abgleich speichert er Routen, Markierungen, beendete Fahrten samt Einträgen, Crew, Wachplan, Schiffsdaten, Betankungen sowie Zeiten, Strecken und Verbrauch unter Motor.',
    readable: 'Die Daten liegen dort unverschlüsselt. Wer den Server betreibt, kann sie lesen.',
    kept: 'Die laufende Trackaufzeichnung, AIS-Ziele, gespeicherte Karten und Einstellungen bleiben auf diesem Gerät.',
  },
  stopHere: {
    action: 'Abgleich auf diesem Gerät beenden',
    question: 'Abgleich hier beenden?',
    text: 'Dieses Gerät behält seine Daten und vergisst den Schlüssel. Offene Änderungen werden nicht gesendet. Die anderen Geräte machen weiter. Zum Fortsetzen oder zum Löschen der Serverkopie brauchen Sie den Schlüssel.',
    confirm: 'Abgleich beenden',
    done: 'Dieses Gerät gleicht nicht mehr ab.',
  },
  eraseServerCopy: {
    action: 'Kopie auf dem Server löschen',
    question: 'Kopie auf dem Server löschen?',
    text: 'Der Server löscht den Schlüssel und alles, was er dazu speichert. Das lässt sich nicht rückgängig machen. Jedes Gerät behält seine Daten und gleicht nicht mehr ab.',
    confirm: 'Kopie löschen',
    done: 'Die Kopie auf dem Server wurde gelöscht.',
  },
  redrawn: {
    title: 'Route auf anderem Gerät geändert',
    text: 'Sie folgen noch dem bisherigen Verlauf.',
    accept: 'Neue übernehmen',
    decline: 'Bisherige behalten',
  },
  editor: {
    changed: 'Ein anderes Gerät hat diese Route geändert. Ihre Änderungen hier haben Vorrang.',
    deleted: 'Ein anderes Gerät hat diese Route gelöscht. Speichern stellt sie wieder her.',
  },
};
