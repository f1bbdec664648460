import type { MessageSummary } from "../../../api/schema";
import { Quote } from "../../../components/Quote";
import { summarizeContent } from "../roomTexts";

/** `message` is null if it was deleted, or written before the user joined. */
export function MessageQuote({ message }: { message: MessageSummary | null }) {
  if (!message) return <Quote text="The original message isn't available" />;

  const { sender, text, attachment } = message;
  return <Quote authorName={sender.displayName} text={summarizeContent(text, attachment)} />;
}
