const openDialog = dialog => {
  dialog?.showModal();
  dialog?.focus();
};

/** A modal HTML dialog that app.css styles like a phone's system alert. */
const SystemDialog = ({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) => (
  <dialog ref={openDialog} role="alertdialog" aria-label={title} tabIndex={-1} onCancel={onCancel}>
    <form action={onConfirm}>
      <h2>{title}</h2>
      {children}
      <footer>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button className={isDestructive ? 'destructive' : undefined}>{confirmLabel}</button>
      </footer>
    </form>
  </dialog>
);

export default SystemDialog;
