// PaddleOCR knows Chinese, so it names many kanji by their Chinese form: here before the Japanese.
const FORMS = `
语語 论論 习習 实実 验験 骏験 报報 计計 课課 题題 时時 间間 动動 业業 读読 书書 讲講 义義 础礎
经経 济済 营営 历歴 乐楽 图図 术術 艺芸 气気 电電 线線 积積 统統 总総 级級 检検 查査 调調 设設
发発 开開 关関 应応 对対 现現 质質 环環 织織 组組 构構 练練 职職 进進 导導 创創 产産 财財 务務
险険 药薬 疗療 护護 养養 卫衛 饭飯 馆館 栋棟 场場 议議 说説 话話 词詞 记記 识識 认認 试試 评評
价価 资資 费費 贸貿 银銀 类類 际際 门門 问問 阅閲 韩韓 汉漢 东東 亚亜 传伝 变変 处処 备備 复復
测測 热熱 无無 极極 标標 样様 权権 态態 战戦 择択 选選 运運 连連 过過 远遠 农農 钢鋼 铁鉄 键鍵
长長 阶階 难難 顺順 领領 预預 额額 风風 飞飛 马馬 鱼魚 鸟鳥 齿歯 龙竜 专専 两両 为為 举挙 买買
卖売 亲親 仪儀 优優 伦倫 债債 儿児 兴興 军軍 决決 则則 别別 剧劇 办弁 劳労 势勢 协協 单単 县県
员員 团団 园園 围囲 圣聖 坏壊 头頭 奖奨 妇婦 孙孫 宪憲 审審 层層 岛島 师師 带帯 广広 库庫 异異
张張 归帰 录録 恶悪 户戸 扩拡 扫掃 拟擬 换換 损損 显顕 杂雑 树樹 桥橋 步歩 每毎 汇彙 满満 灾災
爱愛 确確 种種 稳穏 笔筆 简簡 纪紀 约約 纳納 纸紙 细細 终終 结結 绘絵 给給 络絡 继継 续続 维維
综総 编編 网網 脑脳 节節 获獲 补補 见見 观観 规規 视視 览覧 觉覚 训訓 访訪 证証 译訳 诊診 诗詩
请請 诸諸 谈談 负負 责責 货貨 转転 轮輪 输輸 边辺 达達 迁遷 适適 递逓 逻邏 遗遺 释釈 钱銭 错錯
队隊 阳陽 陆陸 项項 顿頓 频頻 饮飲 值値 德徳 黑黒 收収 增増 压圧 姬姫 亿億 众衆 伤傷 侧側 隐隠
丰豊 临臨 乡郷 从従 仓倉 圆円 鉴鑑 赏賞 乘乗 假仮
`;

const JAPANESE_FORM = new Map(
  FORMS.trim()
    .split(/\s+/)
    .map((pair) => [...pair]),
);

// The everyday kanji are the first level of JIS X 0208, which Shift JIS keeps in one range.
const codes = Array.from({ length: 0x9872 - 0x889f + 1 }, (_, index) => 0x889f + index);
const shiftJis = new TextDecoder('shift_jis');
const EVERYDAY = new Set(codes.map((code) => shiftJis.decode(Uint8Array.of(code >> 8, code))));

/** The everyday kanji that a Chinese character stands for, or `null`. */
export function asKanji(character) {
  const kanji = JAPANESE_FORM.get(character) ?? character;
  return EVERYDAY.has(kanji) ? kanji : null;
}
