/** Something that a user does. `apply` takes `{app, model}` and the inputs, and does it to both. */
export const weighted = (weight, inputs, apply) => ({weight, inputs, apply});
