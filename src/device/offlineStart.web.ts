/** Has the browser keep the app's files, through the worker that `npm run build` writes. */
export function prepareOfflineStart(): void {
  void navigator.serviceWorker.register('/worker.js');
}
