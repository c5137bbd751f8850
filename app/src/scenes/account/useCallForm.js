import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

// The field that each of the server's refusals is about. Any other failure is the whole form's.
const FIELD_OF = { email_taken: "email", wrong_credentials: "password", wrong_code: "code", nickname_taken: "nickname" };

/**
 * A form that is checked by the input schema of one of core's CALLS. `submit(send)` gives the handler that checks the values and sends
 * them. Every error's message is a code, and a failure leaves the values as they are.
 */
export function useCallForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  async function attempt(send) {
    form.clearErrors();
    try {
      await send();
    } catch ({ code = "unknown" }) {
      form.setError(FIELD_OF[code] ?? "root.call", { message: code });
    }
  }

  const { errors, isSubmitting } = form.formState;
  const submit = (send) => () => isSubmitting || form.handleSubmit((values) => attempt(() => send(values)))();
  return { ...form, attempt, submit, busy: isSubmitting, failure: errors.root?.call?.message };
}
