import {emailField} from '../../../domain/people';
import {runProgram} from '../runProgram';
import {inviteAdmin} from '../services/accounts/invitations';
import {withStore} from './withStore';

runProgram(async () => {
  const email = emailField.safeParse(process.argv[2]).data;
  if (!email) {
    throw new Error('Usage: npm run invite-admin -- name@example.com');
  }
  const code = await withStore(store => inviteAdmin(store, email));
  console.log(`Invitation code for ${email}: ${code}`);
  console.log('In the app, choose "I have a code".');
});
