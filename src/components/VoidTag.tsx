import {Tag} from './Tag';

export const VoidTag = () => <Tag tone="error" icon="block" text="Void" />;
