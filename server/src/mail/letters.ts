import {type Role, roleLabels} from '../../../domain/roles';
import type {Letter} from './mailer';

type Code = {text: string; lifetime: string};

const howToUse = ({text, lifetime}: Code) =>
  `Open the Turnwell app, choose "I have a code" and enter:

    ${text}

The code works once, within ${lifetime}.`;

export const invitationLetter = (
  invited: {email: string; role: Role},
  from: {adminName: string; siteName: string},
  code: Code,
): Letter => ({
  to: invited.email,
  subject: `Join ${from.siteName} on Turnwell`,
  text: `${from.adminName} has invited you to ${from.siteName} on Turnwell. Your role: ${roleLabels[invited.role]}.

${howToUse(code)} The app also asks for your site's server address, which ${from.adminName} can give you.
`,
});

export const resetLetter = (email: string, code: Code): Letter => ({
  to: email,
  subject: 'Reset your Turnwell password',
  text: `${howToUse(code)}

If you did not ask for a new password, you can ignore this message.
`,
});
