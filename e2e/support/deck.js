const SWIPE_WIDTH_FRACTION = 0.45;
const POINTER_STEP_COUNT = 4;

/** The top card of the stack, whose label starts with her name and age. */
export const getTopCard = (page, firstName = '[^,]+') =>
  page.getByRole('button', { name: new RegExp(`^${firstName}, \\d+\\. `) });

/** Presses the top card and moves it by `widthFraction` of its width, without releasing. */
export const dragTopCard = async (page, widthFraction) => {
  const card = getTopCard(page);
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * (0.5 + widthFraction), y + height / 2, {
    steps: POINTER_STEP_COUNT,
  });
};

/** Swipes the top card with the pointer. `side` is 'left' or 'right'. */
export const swipeTopCard = async (page, side) => {
  await dragTopCard(page, (side === 'right' ? 1 : -1) * SWIPE_WIDTH_FRACTION);
  await page.mouse.up();
};
