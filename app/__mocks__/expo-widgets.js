/** What the app has left for the widget extension, by widget name: `{ layout, timeline }`. */
export const appGroup = {};

export function createWidget(name, layout) {
  appGroup[name] = { layout };
  return {
    updateTimeline(timeline) {
      JSON.stringify(timeline, (key, value) => {
        if (value === null || value === undefined) throw new Error('Not a property list');
        return value;
      });
      appGroup[name].timeline = timeline;
    },
  };
}
