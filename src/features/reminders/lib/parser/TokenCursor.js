/**
 * A read position in a token list. A matcher takes a cursor and returns a value or null. It may
 * leave the cursor anywhere when it returns null, so an optional matcher is run by `tryMatch`.
 */
export class TokenCursor {
  constructor(tokens, index) {
    this.tokens = tokens;
    this.index = index;
  }

  isAtEnd() {
    return this.index >= this.tokens.length;
  }

  isAtWordBoundary() {
    return this.isAtEnd() || this.tokens[this.index].isWordStart;
  }

  /** Tests for a term of `category` that ends at a word boundary, without advancing. */
  hasTerm(category) {
    const term = this.tokens[this.index]?.terms[category];
    return term !== undefined && (this.tokens[this.index + term.tokenCount]?.isWordStart ?? true);
  }

  /** Like `hasTerm`, but the term may be the first part of a compound. */
  startsTerm(category) {
    return this.tokens[this.index]?.terms[category] !== undefined;
  }

  isAfterTerm(category) {
    return this.tokens[this.index - 1]?.endingTerms[category] !== undefined;
  }

  /** Consumes a term of `category`, optionally only one with `expectedValue`. Returns its value. */
  readTerm(category, expectedValue) {
    const term = this.tokens[this.index]?.terms[category];
    if (!term || (expectedValue !== undefined && term.value !== expectedValue)) return null;
    this.index += term.tokenCount;
    return term.value;
  }

  /** Consumes an integer written in digits. Returns its value. */
  readInteger() {
    const integer = this.tokens[this.index]?.integer ?? null;
    if (integer !== null) this.index += 1;
    return integer;
  }

  /** Consumes one token that matches `pattern`. Returns the match. */
  readPattern(pattern) {
    const match = this.isAtEnd() ? null : pattern.exec(this.tokens[this.index].text);
    if (match) this.index += 1;
    return match;
  }

  /** Returns the result of `matcher`, and restores the position if it is null. */
  tryMatch(matcher) {
    const startIndex = this.index;
    const result = matcher(this);
    if (result === null) this.index = startIndex;
    return result;
  }

  /** Returns the result of the first of `matchers` that matches. */
  matchFirst(matchers) {
    for (const matcher of matchers) {
      const result = this.tryMatch(matcher);
      if (result !== null) return result;
    }
    return null;
  }
}
