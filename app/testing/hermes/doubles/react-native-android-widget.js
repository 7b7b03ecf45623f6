/** What each widget was last given to draw, by name. */
export const drawn = {};

export const FlexWidget = 'FlexWidget';
export const TextWidget = 'TextWidget';
export function registerWidgetTaskHandler() {}

export async function requestWidgetUpdate({ widgetName, renderWidget }) {
  drawn[widgetName] = await renderWidget({ widgetName, width: 320, height: 158 });
}
