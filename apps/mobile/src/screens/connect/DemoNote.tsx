import { Note } from '../../components/common';
import { useDemo } from '../../hooks/useConsents';

export function DemoNote() {
  if (!useDemo()) return null;
  return (
    <Note tone="info" icon="flask">
      Dados de demonstração: os bancos e os valores são fictícios.
    </Note>
  );
}
