export const PRIVACY_SUMMARY =
  'Pith collects no data about you. It has no account, no advertising, no analytics and no server.';

export const PRIVACY_SECTIONS = [
  {
    title: 'What stays on this device',
    text: 'Everything you enter or save, such as profiles, formulas, rankings, favourites, recently viewed foods and settings, is stored on this device. Pith never sends it to its publisher or to anyone else.',
  },
  {
    title: 'Profiles',
    text: 'A profile can hold health details, such as age, pregnancy and allergies. It is in your backups, and never in a link. A CSV or PDF can show its targets and exclusions, but names the person only if you ask.',
  },
  {
    title: 'Files that you share',
    text: 'A CSV, PDF or backup leaves the device only when you share or save it, and goes only where you choose. These files are not encrypted. Pith reads a file only when you pick it.',
  },
  {
    title: 'Device backups',
    text: 'If your phone backs itself up to iCloud or Google, that backup can include what you saved in Pith. You control this in the phone’s settings.',
  },
  {
    title: 'Permissions',
    text: 'Pith asks for none. It does not use your location, contacts, camera, photos or health records.',
  },
  {
    title: 'In a web browser',
    text: 'Your data is kept in the browser’s storage. The site that hosts Pith sees the requests that load it, including your IP address and the link that you open.',
  },
  {
    title: 'Deleting your data',
    text: 'What you save is kept until you delete it. To remove all of it, uninstall Pith or clear this site’s data in your browser. Files that you exported stay where you put them.',
  },
  {
    title: 'Questions and changes',
    text: 'Contact the publisher through the support address on Pith’s store page. Any change to this policy appears here, with the update that makes it.',
  },
] as const;
