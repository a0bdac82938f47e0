const withdraw = (tx, userId) =>
  tx.run(
    `UPDATE worker_requests SET status = 'withdrawn', employee_no = NULL, unit = NULL, reject_reason = NULL
     WHERE user_id = $1 AND status <> 'withdrawn'`,
    [userId],
  );

/** Each submission has a new id, so a coordinator can only decide on the details that they saw. */
export async function submitRequest(tx, userId, { employeeNo, unit }) {
  await withdraw(tx, userId);
  await tx.run('INSERT INTO worker_requests (user_id, employee_no, unit) VALUES ($1, $2, $3)', [
    userId,
    employeeNo,
    unit,
  ]);
}

export async function leaveProgram(tx, userId) {
  await withdraw(tx, userId);
  await tx.run('UPDATE users SET is_coordinator = false WHERE id = $1', [userId]);
}
