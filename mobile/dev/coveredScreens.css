/*
 * Keeps the layout of a covered screen, as a native stack does. The web stack sets `display: none`,
 * in which FlashList measures each row at 0 px and then mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
