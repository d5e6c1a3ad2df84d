import { getHeight, getWidth } from '../image/box';
import { type Component, findComponents } from '../image/find-components';
import { getQuantile } from '../statistics';
import type { Glyph } from './find-glyphs';

// Lengths in text heights.
const MIN_HORIZONTAL_RULE_LENGTH = 4;
const MIN_VERTICAL_RULE_LENGTH = 1.6;
const MAX_RULE_THICKNESS = 0.25;
const MAX_GLYPH_HEIGHT = 7;

/** No letter is this many times taller than wide. */
const MIN_RULE_ASPECT_RATIO = 13;
/** A shape that touches a horizontal rule is likely to be a rule too. */
const MIN_TABLE_RULE_ASPECT_RATIO = 8;

const MAX_WORD_ASPECT_RATIO = 7;
const MIN_WORD_DENSITY = 0.2;

/** The baseline of a long Arabic word is as long as a short rule. */
function isJoinedWord(component: Component, textHeight: number): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  return (
    height <= MAX_GLYPH_HEIGHT * textHeight &&
    width < MAX_WORD_ASPECT_RATIO * height &&
    component.area > MIN_WORD_DENSITY * width * height
  );
}

/** Removes underlines and table rules from `glyph`, and returns the shapes that touched them. */
function removeHorizontalRules(glyph: Glyph, textHeight: number): Glyph[] {
  const minRuleLength = MIN_HORIZONTAL_RULE_LENGTH * textHeight;
  if (getWidth(glyph) < minRuleLength || isJoinedWord(glyph, textHeight)) return [glyph];
  const shortRuns = glyph.runs.filter((run) => getWidth(run) < minRuleLength);
  return findComponents(shortRuns)
    .filter((piece) => getHeight(piece) > MAX_RULE_THICKNESS * textHeight)
    .filter((piece) => !isVerticalRule(piece, textHeight))
    .map((piece) => ({ ...glyph, ...piece }));
}

/** Measures the thickness of the strokes, so that a tilted rule or a table's corner counts too. */
function isVerticalRule(component: Component, textHeight: number): boolean {
  const height = getHeight(component);
  if (height <= MIN_VERTICAL_RULE_LENGTH * textHeight) return false;
  const thickness = getQuantile(component.runs.map(getWidth), 0.5) * (component.runs.length / height);
  return height > MIN_TABLE_RULE_ASPECT_RATIO * thickness;
}

function isLoneRule(glyph: Glyph, textHeight: number): boolean {
  return (
    getHeight(glyph) >
    Math.max(MIN_VERTICAL_RULE_LENGTH * textHeight, MIN_RULE_ASPECT_RATIO * getWidth(glyph))
  );
}

/** Removes rules and pictures from `glyphs`. */
export function removeGraphics(glyphs: Glyph[], textHeight: number): Glyph[] {
  return glyphs
    .flatMap((glyph) => removeHorizontalRules(glyph, textHeight))
    .filter((glyph) => getHeight(glyph) <= MAX_GLYPH_HEIGHT * textHeight && !isLoneRule(glyph, textHeight));
}
