export type CraneShape = { name: string; fill: string; path: string };

export const CRANE_CANVAS_SIZE = 1024;

export const CRANE_TILE = { fill: '#0A594E', cornerRadius: 230 };

const GOLD = '#F2CF8B';
const JADE = '#5FD6C0';

/**
 * In paint order, with the even-odd fill rule: the eye is a hole in the body.
 * After a change, `npm run artwork` renders the icons and splash images again.
 */
export const CRANE_SHAPES: readonly CraneShape[] = [
  { name: 'standingLeg', fill: GOLD, path: 'M525 640H549L545 872H529Z' },
  {
    name: 'raisedLeg',
    fill: GOLD,
    path: 'M486 640H516L440 730L586 755Q596 757 601 766C608 780 611 795 608 814C603 799 597 787 590 777Q586 771 578 770L421 746C413 745 410 737 415 730Z',
  },
  {
    name: 'upperFeather',
    fill: '#E4F6F1',
    path: 'M572 444C570 262 390 286 282 146C252 300 372 440 504 483C528 468 550 456 572 444Z',
  },
  {
    name: 'middleFeather',
    fill: '#A6E7D9',
    path: 'M484 496C384 454 274 398 178 294C174 436 298 526 428 533Z',
  },
  {
    name: 'lowerFeather',
    fill: JADE,
    path: 'M405 548C314 538 228 512 140 460C166 556 256 600 340 589Q372 570 405 548Z',
  },
  {
    name: 'body',
    fill: '#FFFFFF',
    path: 'M715 195L706 182L616 156C590 166 577 194 582 226C590 282 650 324 650 378C650 424 606 444 560 470C460 528 380 596 254 654C340 678 430 680 510 668C640 648 720 546 718 420C716 322 634 286 631 242C630 220 662 214 704 226ZM643 189Q658 204 681 198Q655 216 643 189Z',
  },
  { name: 'beak', fill: GOLD, path: 'M713 192L852 268L700 225Q702 206 713 192Z' },
  {
    name: 'crown',
    fill: '#EA4F43',
    path: 'M614 157C646 141 686 152 707 183C676 188 636 178 614 157Z',
  },
  { name: 'water', fill: JADE, path: 'M377 872Q537 852 697 872Q537 896 377 872Z' },
];
