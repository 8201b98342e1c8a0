// Mail clients need tables and inline styles. The message holds no user input, link or remote image.
import { EMAIL_CODE_LIFETIME_MINUTES } from '@doughkeep/core/accounts';

const VALIDITY_NOTE = `It works once and expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`;

const WORDING_BY_PURPOSE = {
  sign_in: {
    codeDescription: 'your Doughkeep sign-in code',
    heading: 'Here’s your code',
    instruction: 'Enter it in Doughkeep to sign in.',
    footer: 'Didn’t ask for this? You can ignore this email. Nobody can sign in without the code.',
  },
  deletion: {
    codeDescription: 'your code to delete your Doughkeep account',
    heading: 'Delete your account?',
    instruction: 'Enter this code on the “Delete account” page to erase your account and backup for good.',
    footer: 'Didn’t ask for this? You can ignore this email. Nothing is deleted without the code.',
  },
};

const HEADING_FONT = "font-family: Poppins, 'Helvetica Neue', Arial, sans-serif; font-weight: 700";
const TEXT_FONT = "font-family: Inter, 'Helvetica Neue', Arial, sans-serif; line-height: 1.5";

function renderHtml(code, { heading, instruction, footer }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="only light">
    <title>${heading}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #F4F6F3">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 480px; color: #14231A; ${TEXT_FONT}">
      <tr>
        <td style="padding: 20px 28px; border-radius: 20px 20px 0 0; background: #FFDE1A">
          <span style="font-size: 20px; color: #14532D; ${HEADING_FONT}">Doughkeep</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 20px 20px; background: #FFFFFF">
          <h1 style="margin: 0; font-size: 24px; ${HEADING_FONT}">${heading}</h1>
          <p style="margin: 4px 0 20px; font-size: 16px">${instruction}</p>
          <p style="margin: 0; padding: 16px 0 16px 8px; border-radius: 20px; background: #9BE8F0;
            font-size: 36px; letter-spacing: 8px; text-align: center; ${HEADING_FONT}">${code}</p>
          <p style="margin: 20px 0 0; font-size: 14px; color: #55615A">${VALIDITY_NOTE}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 28px; font-size: 13px; color: #55615A">${footer}</td>
      </tr>
    </table>
  </body>
</html>`;
}

export function buildCodeMail(code, purpose) {
  const wording = WORDING_BY_PURPOSE[purpose];
  const paragraphs = [wording.heading, wording.instruction, code, VALIDITY_NOTE, wording.footer];
  return {
    subject: `${code} is ${wording.codeDescription}`,
    text: `${paragraphs.join('\n\n')}\n`,
    html: renderHtml(code, wording),
  };
}
