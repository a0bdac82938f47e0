const ALWAYS = 'Open all day, every day';
const UNCONFIRMED = 'May not answer at all hours';

const sms = (number, label = `Text ${number}`) => ({ label, url: `sms:${number.replaceAll(' ', '')}` });
const line = (service, call, more) => ({ service, call, hours: ALWAYS, ...more });

/** By ISO country code. Numbers are text, because some begin with 0. docs/phones.md says how to confirm them. */
export const CRISIS_HELP = {
  AU: {
    country: 'Australia',
    emergency: ['000'],
    lines: [line('Lifeline', '13 11 14', { text: sms('0477 13 11 14') })],
  },
  BR: {
    country: 'Brazil',
    emergency: ['192'],
    emergencyNote: 'That is the ambulance. The police are on 190.',
    lines: [line('CVV (Centro de Valorização da Vida)', '188')],
  },
  CA: {
    country: 'Canada',
    emergency: ['911'],
    lines: [line('9-8-8 Suicide Crisis Helpline', '988', { text: sms('988') })],
  },
  FR: {
    country: 'France',
    emergency: ['112', '15'],
    lines: [line('3114, numéro national de prévention du suicide', '3114')],
  },
  DE: {
    country: 'Germany',
    emergency: ['112'],
    lines: [line('TelefonSeelsorge', '0800 111 0 111', { note: 'You can also call 0800 111 0 222.' })],
  },
  IN: { country: 'India', emergency: ['112'], lines: [line('Tele MANAS', '14416')] },
  ID: {
    country: 'Indonesia',
    emergency: ['112', '119'],
    lines: [
      line('Ministry of Health line (Healing119)', '119', {
        hours: UNCONFIRMED,
        note: 'Once 119 answers, choose 8. You may have to wait.',
      }),
    ],
  },
  IE: {
    country: 'Ireland',
    emergency: ['112', '999'],
    lines: [line('Samaritans', '116 123'), line('Pieta', '1800 247 247', { text: sms('51444', 'Text HELP to 51444') })],
  },
  MY: {
    country: 'Malaysia',
    emergency: ['999'],
    lines: [
      line('Talian HEAL', '15555', {
        hours: 'Open daily from 08:00 to midnight',
        note: 'It is closed overnight. If you can’t wait, call 999.',
      }),
    ],
  },
  MX: { country: 'Mexico', emergency: ['911'], lines: [line('Línea de la Vida', '800 911 2000')] },
  NL: {
    country: 'Netherlands',
    emergency: ['112'],
    lines: [line('113 Zelfmoordpreventie', '113', { note: 'You can also call 0800-0113.' })],
  },
  NZ: {
    country: 'New Zealand',
    emergency: ['111'],
    lines: [line('1737 Need to talk?', '1737', { text: sms('1737') })],
  },
  PH: {
    country: 'Philippines',
    emergency: ['911'],
    lines: [line('NCMH Crisis Hotline', '1553', { note: 'You can also call 0917 899 8727.' })],
  },
  SG: {
    country: 'Singapore',
    emergency: ['995'],
    emergencyNote: 'That is the ambulance. The police are on 999.',
    lines: [
      line('Samaritans of Singapore', '1767', {
        text: { label: 'WhatsApp 9151 1767', url: 'https://wa.me/6591511767' },
      }),
    ],
  },
  ZA: {
    country: 'South Africa',
    emergency: ['112'],
    emergencyNote: 'From a landline, call 10177.',
    lines: [
      line('SADAG Suicide Crisis Line', '0800 567 567', {
        hours: UNCONFIRMED,
        text: sms('31393', 'Text 31393 for a call back'),
      }),
    ],
  },
  ES: { country: 'Spain', emergency: ['112'], lines: [line('Línea 024', '024')] },
  GB: {
    country: 'United Kingdom',
    emergency: ['999'],
    lines: [line('Samaritans', '116 123', { text: sms('85258'), note: 'Texts go to Shout, a separate service.' })],
  },
  US: {
    country: 'United States',
    emergency: ['911'],
    lines: [line('988 Suicide & Crisis Lifeline', '988', { text: sms('988') })],
  },
};

export const callUrl = (number) => `tel:${number.replaceAll(' ', '')}`;
