import * as z from 'zod';
import {documentTypes} from '../../../domain/documents';
import {numberField, reasonField} from '../../../domain/fields';
import {documentPrefixes} from '../../../domain/numbering';
import {emailField} from '../../../domain/people';
import {runProgram} from '../runProgram';
import {moveCounter} from '../services/documents/counterMoves';
import {readSettings} from '../settings';
import {withStore} from './withStore';

const moveSchema = z.object({
  email: emailField,
  type: z.enum(documentTypes, 'Must be IN, DL or DS'),
  next: numberField({min: 2, max: 999_999, decimals: 0}),
  reason: reasonField,
});

runProgram(async () => {
  const [email, prefix, next, ...reason] = process.argv.slice(2);
  if (reason.length === 0) {
    throw new Error(
      'Usage: npm run move-counter -- ADMIN_EMAIL IN|DL|DS NEXT_NUMBER REASON',
    );
  }
  const move = readSettings(moveSchema, {
    email,
    type: documentTypes.find(
      type => documentPrefixes[type] === prefix?.toUpperCase(),
    ),
    next,
    reason: reason.join(' '),
  });
  const moved = await withStore(store => moveCounter(store, move));
  console.log(`${moved.siteName}: the next number is ${moved.nextNumber}.`);
  console.log(
    `Recorded as skipped: ${moved.firstSkipped} to ${moved.lastSkipped}.`,
  );
});
