import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { FEWEST_STROKES, signaturePath, type Stroke } from '@storelog/domain/signature';
import { readLine } from '@storelog/domain/typed';
import { missingHalfOf, openVisitOf, type CardDetails, type VisitPublic } from '@storelog/domain/visits';
import { visitorForm, type VisitorForm } from '@storelog/domain/wire/visitorForm';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { signInVisitor } from '../../state/entries/visits';
import { selectVisits } from '../../state/selectors';
import { BLANK_DRAFT, SIGN_IN_STEPS, type DraftForm, type VisitorDraft } from './visitorDraft';

const PICKER_PROMPTS: Partial<VisitorDraft> = {
  visitorType: 'Choose a visitor type to continue.',
  cardExpiry: 'Enter the expiry date to continue.',
};

const HALF_CARD_PROMPTS: Record<keyof CardDetails, string> = {
  cardNumber: 'Add the card number too, or tap Continue to leave it out.',
  cardExpiry: 'Add the expiry date too, or tap Continue to leave it out.',
};

export interface SignInSteps {
  form: DraftForm;
  step: number;
  strokes: Stroke[];
  filled: boolean;
  saving: boolean;
  problem: string | null;
  /** An open visit under the typed name and company, while the form asks about it. */
  namesake: VisitPublic | null;
  passNamesake: () => void;
  closeNamesake: () => void;
  /** Keeps only what the tablet shows to everyone, and returns to the first step. */
  forgetPrivate: () => void;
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
    defaultValues: BLANK_DRAFT,
    resolver: standardSchemaResolver(visitorForm) as Resolver<VisitorDraft, unknown, VisitorForm>,
  });
  const [step, setStep] = useState(0);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const [namesake, setNamesake] = useState<VisitPublic | null>(null);
  const visits = useAppSelector(selectVisits);
  const submitted = useRef(false);
  // Namesakes and halves of a card, each of which is asked about only once.
  const asked = useRef(new Set<string>());

  // A field is first checked at Continue, and from then on as it is corrected.
  useLayoutEffect(() => {
    const typing = form.watch((_, { name, type }) => {
      // Clearing the form is no sign that someone is there.
      if (type !== 'change') return;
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

  const forgetPrivate = useCallback((): void => {
    const { name, company, visitorType } = form.getValues();
    form.reset({ ...BLANK_DRAFT, name, company, visitorType }, { keepDefaultValues: true });
    asked.current.clear();
    setStrokes([]);
    setNamesake(null);
    setProblem(null);
    setStep(0);
  }, [form]);

  async function next(): Promise<void> {
    const { fields } = SIGN_IN_STEPS[step];
    const draft = form.getValues();

    const open = fields.includes('name') && openVisitOf(draft, visits);
    if (open && !asked.current.has(open.id)) {
      Keyboard.dismiss();
      return setNamesake(open);
    }

    if (!(await form.trigger(fields, { shouldFocus: true }))) {
      // A text field scrolls into view as it takes the focus. A picker cannot, so its error may be out of sight.
      const firstWrong = fields.find((name) => form.getFieldState(name).invalid);
      return setProblem((firstWrong && PICKER_PROMPTS[firstWrong]) ?? null);
    }

    const half = missingHalfOf({ cardNumber: readLine(draft.cardNumber), cardExpiry: draft.cardExpiry });
    if (!half || !fields.includes(half) || asked.current.has(half)) return show(step + 1);
    asked.current.add(half);
    setProblem(HALF_CARD_PROMPTS[half]);
  }

  function passNamesake(): void {
    if (namesake) asked.current.add(namesake.id);
    setNamesake(null);
    void next();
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
    filled: form.formState.isDirty,
    saving,
    problem,
    namesake,
    passNamesake,
    closeNamesake: () => setNamesake(null),
    forgetPrivate,
    next,
    previous: () => show(step - 1),
    addStroke,
    clearStrokes: () => setStrokes([]),
    submit,
  };
}
