import { Notice } from './Notice';

export function ErrorNotice({ message }: { message: string }) {
  return <Notice tone="danger" icon="alert-circle" title={message} />;
}
