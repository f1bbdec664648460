// A native modal would cover the sheets and toasts, so a form only borrows its animation.
export const FORM_OPTIONS = { animation: "slide_from_bottom" } as const;
