/** The long side of a stored page, in pixels. */
export const MAX_PAGE_SIDE = 2400;
/** A larger image is refused from its header, before any pixel is decoded. */
export const MAX_IMAGE_MEGAPIXELS = 120;
