import { useState } from "react";
import { Button } from "@/components/Button";
import { TextField } from "@/components/TextField";
import { errorText } from "@/i18n";

/** One field, checked by one of core's schemas, and its button. A failure shows beside the field and keeps the text. */
export function TextForm({ schema, initial = "", submitLabel, onSubmit, ...field }) {
  const [text, setText] = useState(initial);
  const [{ busy, failure }, setAttempt] = useState({});

  async function submit() {
    if (busy) return;
    const { data, error } = schema.safeParse(text);
    if (error) return setAttempt({ failure: error.issues[0].message });
    setAttempt({ busy: true });
    await onSubmit(data).then(
      () => setAttempt({}),
      (refusal) => setAttempt({ failure: refusal }),
    );
  }

  function edit(typed) {
    setText(typed);
    setAttempt({ busy });
  }

  return (
    <>
      <TextField value={text} onChangeText={edit} onSubmitEditing={submit} error={failure && errorText(failure)} {...field} />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  );
}
