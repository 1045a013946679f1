import { createStore } from 'zustand';

export const panelState = createStore(() => ({ open: false }));

export const openPanel = () => panelState.setState({ open: true });

export const closePanel = () => panelState.setState({ open: false });
