import type {Correction, Intake} from '../../../domain/intakes';
import type {
  IntakeHints,
  LotTrace,
  RawLot,
  RecordedIntake,
} from '../../../domain/lots';
import type {Client} from './client';

export const lotCalls = (client: Client) => ({
  list: () => client.getAll<RawLot>('/lots'),
  get: (id: string) => client.get<LotTrace>(`/lots/${id}`),
  hints: (plate?: string) => client.get<IntakeHints>('/intakes/hints', {plate}),
  record: (intake: Intake) => client.post<RecordedIntake>('/intakes', intake),
  correct: (lotId: string, correction: Correction) =>
    client.post<RecordedIntake>(`/intakes/${lotId}/correct`, correction),
});
