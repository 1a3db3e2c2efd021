export default {
  updateTitle: '请更新 Tallybox',
  title: '账本文件已损坏',
  message: 'Tallybox 无法读取账本。请不要卸载应用，否则文件会被删除。',
  heading: '如果仍然打不开',
  partialTitle: '账本部分损坏',
  partialMessage:
    '请先导出或记下上次备份之后录入的内容。\n\n然后启用空账本并恢复备份。损坏的文件会保留在这部手机上。',
  explanation:
    '可以先启用空账本，如有云端备份再恢复。损坏的文件会保留在这部手机上，云端备份不受影响。',
  startEmpty: '启用空账本',
  notNow: '稍后处理',
  failed: '无法移动损坏的文件，请清理空间后重试。',
  reason: '这部手机上的账本已损坏。',
  files: {
    title: '损坏的账本',
    detail: 'Tallybox 打不开这些文件，但数据恢复服务也许可以。文件含有客户资料，请谨慎分享。',
    delete: '删除损坏的文件',
    deleteTitle: '删除损坏的文件？',
    deleteMessage: '只存在于这些文件里的内容将永久丢失。当前账本不受影响。',
  },
};
