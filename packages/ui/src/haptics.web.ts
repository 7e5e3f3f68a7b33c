/** A browser can only buzz, which is no light tap. */
export function tapLightly(): void {}
