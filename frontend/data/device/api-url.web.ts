export const apiUrl: string = window.location.origin;
