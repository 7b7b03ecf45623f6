// The data that passes between the picture reader, spreadsheets and the confirmation screen.

/**
 * @typedef {object} Box In page pixels, with x1 and y1 just outside it.
 * @property {number} x0
 * @property {number} y0
 * @property {number} x1
 * @property {number} y1
 */

/**
 * @typedef {Box & object} Line One line of text.
 * @property {string} text
 * @property {number} confidence From 0 to 1.
 * @property {number} cell The index in `cells` of the outline round it.
 * @property {string[]} others What else it might say.
 * @property {string} weak The characters that were hard to see.
 * @property {number} stroke The thickness of its strokes, which tells bold from regular.
 * @property {number[]} colour Red, green and blue.
 * @property {boolean} [stray] A lone mark, which may be no text at all.
 */

/**
 * @typedef {object} Page A straightened, upright picture, or a spreadsheet laid out like one.
 * @property {number} width
 * @property {number} height
 * @property {number[]} toPhoto A 3 × 3 matrix, row by row, from page pixels to fractions of the photo.
 * @property {Line[]} lines
 * @property {Box[]} cells The outlines drawn round text: ruled or merged cells, cards and blocks.
 *   A side that is not drawn lies on the edge of the page. A tinted one has a `fill`, the box
 *   where its colour ends.
 * @property {{ x: number[], y: number[] }} ruling Where long ruled lines lie.
 * @property {boolean} [cut] It had more lines than the reader takes.
 * @property {boolean} [exact] The text was typed, so it has no misreadings and no wrapped lines.
 */

/**
 * @typedef {Page & object} Table A page with a grid laid over its lessons. Headings lie outside the
 *   grid, above and to the left, and are read again whenever it changes.
 * @property {'daysAcross' | 'daysDown' | 'list' | null} layout Null where no grid was found.
 * @property {number[]} columns The x of each vertical grid line, rising: one more than the columns.
 * @property {number[]} rows The y of each horizontal grid line, rising.
 * @property {boolean} [ruler] The time axis is a scale of hours, so a block's edges give its times.
 * @property {number} [firstDay] 1 to 7. Overrides the headings: the days count up from it.
 * @property {number} [firstPeriod] Overrides the headings: the periods count up from it.
 * @property {number} [firstStart] Minutes after midnight. Overrides the headings, with `step`.
 * @property {number} [step] Minutes from one period's start to the next; 60 if missing.
 */

/**
 * @typedef {object} Row A lesson as it was read. Unknown values are null, and unknown texts empty.
 * @property {string} title
 * @property {string} location
 * @property {string} teacher
 * @property {number | null} day 1 for Monday to 7.
 * @property {number | null} week 1 for week A, 2 for week B; null for every week.
 * @property {string | null} start "HH:MM".
 * @property {string | null} end
 * @property {number[] | null} period The first and the last.
 * @property {number | null} choice Equal for parallel options, of which a person takes one.
 * @property {'unreadableDay' | 'unreadableTime' | null} error
 * @property {string[]} doubts The names of the fields that may be wrong.
 * @property {string} raw All the text of its cell.
 * @property {number[]} lines The indexes of its lines. The first is where its title starts.
 * @property {number[]} box Its cell as `[x, y, width, height]`, in fractions of the photo.
 * @property {number[]} textBox The same for its text.
 */

/**
 * @typedef {object} TableReading
 * @property {Row[]} rows
 * @property {Row[]} unused Text inside the grid that no row used, each as the lesson it would be.
 * @property {string[]} warnings Codes for what is wrong with the page as a whole.
 * @property {{ name: string, startMin: number, endMin: number }[]} periods Printed bell times.
 * @property {{ day: number | null, week: number | null }[]} days One for each step of the day axis.
 * @property {{ period: number | null, start: number | null, end: number | null }[]} times One for
 *   each step of the time axis, in minutes.
 */

/**
 * @typedef {object} SheetCell
 * @property {number} row From 0.
 * @property {number} column From 0.
 * @property {number} [rowSpan]
 * @property {number} [columnSpan]
 * @property {string} text As the spreadsheet shows it, with "\n" between lines.
 */
