import { t } from '../i18n/translate';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { presentSheet } from './sheets';

type Question = { title: string; text?: string };
type Option<Answer> = { answer: Answer; label: string; look?: ButtonProps['look'] };

/** A question with a button for each answer. Undefined if it was dismissed. */
export function ask<Answer>({ title, text }: Question, options: Option<Answer>[]): Promise<Answer | undefined> {
  return presentSheet<Answer>((close) => (
    <Sheet
      title={title}
      subtitle={text}
      footer={options.map(({ answer, label, look }) => (
        <Button key={label} label={label} look={look} onPress={() => close(answer)} />
      ))}
    />
  ));
}

export async function askYesNo(question: Question & { yes: string; no?: string; danger?: boolean }): Promise<boolean> {
  const answer = await ask(question, [
    { answer: true, label: question.yes, look: question.danger ? 'danger' : 'primary' },
    { answer: false, label: question.no ?? t('common.cancel'), look: 'secondary' },
  ]);
  return answer ?? false;
}

export function confirmDiscard(): Promise<boolean> {
  return askYesNo({
    title: t('common.discardTitle'),
    yes: t('common.discard'),
    no: t('common.keepEditing'),
    danger: true,
  });
}
