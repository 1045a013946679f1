// A phone's own navigation moves the focus, and has no way out that the router does not see.
export { Fragment as RouteFrame } from 'react';
