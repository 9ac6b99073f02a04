import { APP_NAME } from '@/config/app';
import type { Credentials } from '@outdoor/contract/school-accounts';
import { toCsv } from '@outdoor/contract/spreadsheet';

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);

export const SLIPS_STYLE = `
  body { font: 11pt sans-serif; }
  section { display: inline-block; box-sizing: border-box; width: 50%; padding: 5mm;
    vertical-align: top; border: 1px dashed; break-inside: avoid; overflow-wrap: anywhere; }
  h2 { margin: 0 0 2mm; font-size: 13pt; }
  p { margin: 1mm 0; }
  code { font-size: 13pt; font-weight: bold; }`;

const slipOf = (account: Credentials, address: string): string => `<section>
  <h2>${escapeHtml([account.displayName, account.groupName].filter(Boolean).join(' · '))}</h2>
  <p>${APP_NAME}: ${escapeHtml(address)}</p>
  <p>Username: <code>${escapeHtml(account.username)}</code></p>
  <p>Password: <code>${escapeHtml(account.password)}</code></p>
  <p>Link code for parents: <code>${escapeHtml(account.linkCode)}</code></p>
</section>`;

/** One slip for each pupil, to cut apart. */
export const slipsHtml = (accounts: Credentials[], address: string): string =>
  accounts.map(account => slipOf(account, address)).join('');

export const credentialsCsv = (accounts: Credentials[]): string =>
  toCsv([
    ['Name', 'Group', 'Username', 'Password', 'Link code'],
    ...accounts.map(({ displayName, groupName, username, password, linkCode }) => [
      displayName,
      groupName,
      username,
      password,
      linkCode,
    ]),
  ]);
