import {requiredContext} from './requiredContext';

export type Question = {
  title: string;
  /** What is about to be fixed, as label and value. */
  facts?: [string, string][];
  message: string;
  /** Shown in a banner: something the user should know before agreeing. */
  caution?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

/** Asks in a dialog, and resolves to whether the user agreed. */
export type Confirm = (question: Question) => Promise<boolean>;

export const [ConfirmContext, useConfirm] =
  requiredContext<Confirm>('ConfirmProvider');
