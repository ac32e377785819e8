/** Every route file that a signed-in promoter can see, with an address and some text that it shows. */

export function everyScreen({ eventId, idOf }) {
  const ids = {
    '[eventId]': eventId,
    '[entryId]': idOf('entries', 'open-23'),
    '[motoId]': idOf('motos', 'open-m1'),
  };
  const inEvent = {
    index: 'Join code, members and roles',
    entries: 'José Muñoz',
    scan: 'No camera, so type it in',
    'entry/[entryId]/index': 'Check in all classes',
    'entry/[entryId]/membership': 'Confirm card',
    'entry/[entryId]/card-scan': 'Confirm card',
    'entry/[entryId]/transponder': 'Scan barcode',
    'entry/[entryId]/transfer': 'Pit Bike',
    'staging/index': 'On deck',
    'staging/[motoId]': 'Mark the rest present',
    announcer: 'Back from a broken wrist',
    'scoring/index': 'Choose a moto',
    'scoring/[motoId]': 'Tap the plates in finishing order.',
    staff: 'Regenerate',
    progress: '0 of 40',
    activity: 'Nothing yet',
  };
  const screens = {
    '(crew)/index': 'In sync',
    '(crew)/changes': 'Nothing is waiting',
    about: 'One event, the whole crew',
    privacy: 'About racers',
    licences: /@babel\/core/,
    '+not-found': 'Off the track',
    ...Object.fromEntries(
      Object.entries(inEvent).map(([route, text]) => [`(crew)/event/[eventId]/${route}`, text]),
    ),
  };
  return Object.entries(screens).map(([route, text]) => ({
    route,
    text,
    path: `/${route.replace(/\(crew\)\/|\/?index$|\+/g, '').replace(/\[\w+\]/g, (param) => ids[param])}`,
  }));
}
