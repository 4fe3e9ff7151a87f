import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { FEWEST_STROKES, signaturePath, type Stroke } from '@storelog/domain/signature';
import type { VisitPublic } from '@storelog/domain/visits';
import { visitorForm, type VisitorForm } from '@storelog/domain/wire/visits';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAppDispatch } from '../../hooks/useApp';
import { signInVisitor } from '../../state/queue/entries';

/** The form as typed, before it is checked. */
export type VisitorDraft = Record<keyof VisitorForm, string>;
export type DraftForm = UseFormReturn<VisitorDraft, unknown, VisitorForm>;

const BLANK: VisitorDraft = {
  name: '',
  company: '',
  phone: '',
  email: '',
  visitorType: '',
  cardNumber: '',
  cardExpiry: '',
};

export const SIGN_IN_STEPS: { heading: string; fields: (keyof VisitorDraft)[] }[] = [
  { heading: 'Your details', fields: ['name', 'company', 'phone', 'email', 'visitorType'] },
  { heading: 'Your contractor card', fields: ['cardNumber', 'cardExpiry'] },
  { heading: 'Your signature', fields: [] },
];

const PICKER_PROMPTS: Partial<VisitorDraft> = {
  visitorType: 'Choose a visitor type to continue.',
  cardExpiry: 'Enter the expiry date to continue.',
};

interface SignInSteps {
  form: DraftForm;
  step: number;
  strokes: Stroke[];
  saving: boolean;
  problem: string | null;
  next: () => Promise<void>;
  previous: () => void;
  addStroke: (stroke: Stroke) => void;
  clearStrokes: () => void;
  submit: () => Promise<void>;
}

/** The draft lives only in this hook's memory, so it is gone as soon as the form leaves the screen. */
export function useSignInSteps(onActivity: () => void, onSaved: (visit: VisitPublic) => void): SignInSteps {
  const dispatch = useAppDispatch();
  const form = useForm<VisitorDraft, unknown, VisitorForm>({
    defaultValues: BLANK,
    resolver: standardSchemaResolver(visitorForm) as Resolver<VisitorDraft, unknown, VisitorForm>,
  });
  const [step, setStep] = useState(0);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const submitted = useRef(false);

  // A field is first checked at Continue, and from then on as it is corrected.
  useEffect(() => {
    const typing = form.watch((_, { name }) => {
      onActivity();
      setProblem(null);
      if (name === 'visitorType') form.clearErrors(SIGN_IN_STEPS[1].fields);
      if (name && form.getFieldState(name).invalid) void form.trigger(name);
    });
    return typing.unsubscribe;
  }, [form, onActivity]);

  const addStroke = useCallback(
    (stroke: Stroke): void => {
      onActivity();
      setProblem(null);
      setStrokes((earlier) => [...earlier, stroke]);
    },
    [onActivity],
  );

  function show(index: number): void {
    Keyboard.dismiss();
    setProblem(null);
    setStep(index);
  }

  async function next(): Promise<void> {
    const { fields } = SIGN_IN_STEPS[step];
    if (await form.trigger(fields, { shouldFocus: true })) return show(step + 1);
    // A text field scrolls into view as it takes the focus. A picker cannot, so its error may be out of sight.
    const firstWrong = fields.find((name) => form.getFieldState(name).invalid);
    setProblem((firstWrong && PICKER_PROMPTS[firstWrong]) ?? null);
  }

  async function submit(): Promise<void> {
    if (strokes.length < FEWEST_STROKES) {
      return setProblem(`Sign in the box with at least ${FEWEST_STROKES} strokes. A dot or an underline counts.`);
    }
    if (submitted.current) return;
    submitted.current = true;
    setSaving(true);
    try {
      const entry = { form: visitorForm.parse(form.getValues()), signatureSvg: signaturePath(strokes) };
      onSaved(await dispatch(signInVisitor(entry)));
    } catch (error) {
      submitted.current = false;
      setSaving(false);
      setProblem((error as Error).message);
    }
  }

  return {
    form,
    step,
    strokes,
    saving,
    problem,
    next,
    previous: () => show(step - 1),
    addStroke,
    clearStrokes: () => setStrokes([]),
    submit,
  };
}
