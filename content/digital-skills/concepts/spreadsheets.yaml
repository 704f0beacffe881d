label: Work with numbers in a spreadsheet
summary: Enter data, calculate with formulas, and sort, filter and chart the results.
builds: [spreadsheets, enter-data, present-data]
requires: [files]
related: [documents, buying]
glossary:
  - word: Cell
    meaning: One box in a spreadsheet.
  - word: Column
    meaning: A line of cells that goes down. It has a letter.
  - word: Row
    meaning: A line of cells that goes across. It has a number.
  - word: Formula
    meaning: An instruction to calculate. It starts with an equals sign.
  - word: Range
    meaning: A block of cells, such as B2:B5.
  - word: Sort
    meaning: To put rows in order.
  - word: Filter
    meaning: To show only some rows, and hide the rest.
misconceptions:
  - id: no-equals
    name: A formula needs no equals sign
    repair: Without an equals sign at the start, the spreadsheet treats it as ordinary text.
  - id: type-numbers
    name: Put the numbers in the formula
    repair: Use cell names, such as B2. Then the answer changes by itself when a number changes.
  - id: filter-deletes
    name: A filter deletes rows
    repair: A filter only hides rows. Clear it, and they all come back.
lessons:
  - id: cells
    title: Cells and data
    askedAs: boxes, rows or columns, A1, pound sign
    blocks:
      - type: explanation
        heading: A grid of named boxes
        text: |-
          A **spreadsheet** is a grid that does sums for you. Excel and Google Sheets are examples.

          **Columns** go down, and have letters. **Rows** go across, and have numbers. Each box is a **cell**. Its name is its letter and then its number, such as **B3**.

          Put a heading at the top of each column. Then put **one fact in each cell**. Type numbers without words, or the sheet cannot add them.

          **Formatting** changes how a number looks. **Currency** shows 4.5 as £4.50. There are formats for dates and percentages too. If a cell shows only hash signs, make its column wider.
        plain:
          - Columns go down and have letters. Rows go across and have numbers.
          - A cell is one box. B3 is in column B and row 3.
          - Put one fact in each cell.
          - Type numbers without words.
          - Currency format shows a number as money.
          - If you see only hash signs, widen the column.
        anotherWay: A cell's name is like a seat number at the cinema. The letter and the number together lead to just one place.
      - type: diagram
        diagram:
          kind: table
          title: A small spreadsheet
          rows:
            - Row | A | B
            - 1 | Item | Cost
            - 2 | Bus | £12.00
            - 3 | Food | £45.00
            - 4 | Phone | £10.00
        caption: Go down column B until you reach row 3. Cell B3 holds £45.00.
      - type: example
        heading: Wes enters his stock
        situation: Wes types "12 boxes" in a cell. The sheet leaves it out of his total.
        steps:
          - The word makes the sheet treat the cell as text.
          - He puts "Boxes" in the column's heading.
          - He types only 12 in the cell.
        result: Now the sheet can calculate with it.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A cell's name is its column and then its row.
          - Put one fact in each cell.
          - Format numbers instead of typing words.
  - id: formulas
    title: Let it do the sums
    askedAs: add up a column, total, SUM, equals, times
    blocks:
      - type: explanation
        heading: Start with an equals sign
        text: |-
          A **formula** tells a cell to calculate. It always starts with **=**.

          Use **cell names** instead of numbers. `=B2+B3` adds whatever is in those two cells. If a number changes, the answer changes by itself.

          To add many cells, use **SUM**. `=SUM(B2:B6)` adds every cell from B2 to B6. The colon means "to". **AVERAGE**, **MAX** (largest) and **MIN** (smallest) work in the same way.

          You can copy a formula down a column. The row numbers change to suit each row.
        plain:
          - A formula starts with an equals sign.
          - Use cell names, so that the answer updates.
          - A star multiplies. A slash divides.
          - SUM adds a range of cells. B2:B6 means B2 to B6.
          - MAX finds the largest. MIN finds the smallest.
          - If you copy a formula down, its row numbers change.
        anotherWay: A formula is like a note that says, "Add what is in these two jars." It does not say how much is in them. So the note still works when you put more in a jar.
      - type: diagram
        diagram:
          kind: table
          title: Signs in a formula
          rows:
            - To | Use | Example
            - Add | Plus | =B2+C2
            - Take away | Minus | =B2-C2
            - Multiply | A star | =B2*C2
            - Divide | A slash | =B2/C2
        caption: A spreadsheet does not use the letter x to multiply.
      - type: example
        heading: An order for the café
        situation: Bea wants the cost of each item, and the total.
        diagram:
          kind: table
          title: Bea's order
          rows:
            - Row | A | B | C | D
            - 1 | Item | Price | Number | Cost
            - 2 | Tea | £3 | 4 | £12
            - 3 | Milk | £2 | 5 | £10
        steps:
          - In D2 she types `=B2*C2`. It shows £12.
          - She copies it down. D3 becomes `=B3*C3`, and shows £10.
          - In D4 she types `=SUM(D2:D3)`.
        result: The total is £22. If a price changes, the total changes too.
      - type: question
        questionIds: [q5, q6, q7, sum-range]
      - type: recap
        points: [Start with an equals sign., Use cell names., SUM adds a range.]
  - id: charts
    title: Sort, filter and chart
    askedAs: graph, order, A to Z
    blocks:
      - type: explanation
        heading: Make the numbers answer a question
        text: |-
          **Sorting** puts rows in order. **Ascending** is smallest first, or A to Z. **Descending** is largest first. Select the whole table, so that each row stays together.

          A **filter** shows only the rows that you choose. The others are hidden, not deleted.

          For a **chart**, select the data with its headings, and choose Insert. A **bar chart** compares amounts. A **line chart** shows change over time. A **pie chart** shows shares of one whole.

          Give the chart a **title**, and label each **axis**. The axes are the lines along the bottom and the side.
        plain:
          - Sorting puts rows in order. Ascending is smallest first. Descending is largest first.
          - Select the whole table before you sort.
          - A filter hides rows. It does not delete them.
          - A bar chart compares amounts.
          - A line chart shows change over time.
          - A pie chart shows shares of a whole.
          - Give each chart a title and labels.
        anotherWay: Think of a pack of cards. Sorting is putting them in order. Filtering is holding only the hearts, while the rest wait on the table. You still have the whole pack.
      - type: diagram
        diagram:
          kind: chart
          title: Drinks sold on Monday
          style: bar
          unit: cups
          points:
            - label: Tea
              value: 40
            - label: Coffee
              value: 25
            - label: Juice
              value: 10
        caption: This bar chart is sorted in descending order. The best seller is easy to see.
      - type: example
        heading: Who still owes money?
        situation: Raj has a list of 80 club members. He wants to see the biggest unpaid fees.
        steps:
          - He filters the Paid column to show only "No".
          - He sorts the table by Amount, descending.
          - The largest debt is now at the top.
        result: Afterwards he clears the filter, and all 80 rows return.
      - type: question
        questionIds: [q8, q9, q10, q11]
      - type: recap
        points:
          - Sort to order rows, and filter to hide some.
          - Bars compare, lines show time and pies show shares.
          - Add a title and labels.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A [column|row] goes down and has a letter. One box is called a [cell|chart|filter].
    explanation: Columns have letters, rows have numbers, and they meet at cells.
    hints: [Think of the columns that hold up a roof., They stand upright., The box has a short name.]
  - id: q2
    type: gaps
    difficulty: 2
    prompt: Type the word that is in cell A3.
    diagram:
      kind: table
      title: Fruit sold
      rows:
        - Row | A | B
        - 1 | fruit | sold
        - 2 | apples | 14
        - 3 | pears | 9
        - 4 | plums | 20
    text: Cell A3 holds the word [pears].
    explanation: Column A and row 3 meet at "pears".
    hints: [Find column A., Go down to the row numbered 3., Read the box where they meet.]
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A price shows as 7.5. You want it to show as £7.50. What do you do?
    options:
      - Use currency format
      - Type the word pounds after it: That turns it into text.
      - Use percentage format: That would show 750%.
      - Make it bold: That does not add the pound sign.
    explanation: Currency format adds the sign and two decimal places.
    hints: [The value is already right., Only its look must change., One format is for money.]
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: You type a large number, and the cell shows only hash signs. What is wrong?
    options:
      - The number has been deleted: It is still there.
      - The column is too narrow
      - The file has a virus: This is normal behaviour.
      - The row has no heading: Headings do not cause this.
    explanation: Widen the column, and the number appears.
    hints: [The number is still in the cell., It is a long number., Think about the space that it needs.]
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which formula adds B2 and B3, and updates if they change?
    options:
      - B2+B3: no-equals
      - =12+45: type-numbers
      - =B2+B3
      - =B2*B3: A star multiplies.
    explanation: It starts with an equals sign and uses cell names.
    hints: [Check how a formula starts., It should name the cells., Then check the sign between them.]
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each word to what it finds.
    pairs:
      - SUM: The total
      - MAX: The largest number
      - MIN: The smallest number
    explanation: Each works on a range of cells.
    hints: [Each is a short word for something., Think of maximum and minimum., A sum adds up.]
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: D2 holds =B2*C2. You copy it down to D5. What does D5 hold?
    options:
      - =B2*C2: The row numbers change when you copy down.
      - =B2*C5: Both row numbers change.
      - =E2*F2: The letters stay the same when you copy down.
      - =B5*C5
    explanation: The formula changes to use its own row.
    hints:
      - Recall Bea's second row.
      - The letters stay the same.
      - The numbers follow the new row.
  - id: q8
    type: match
    difficulty: 1
    prompt: Match each purpose to the best chart.
    pairs:
      - Compare sales in four shops: Bar chart
      - Follow a baby's weight over a year: Line chart
      - Show each bill's share of a budget: Pie chart
    explanation: Bars compare, lines show change and pies show shares.
    hints:
      - Look for the one about time.
      - Look for the one about parts of a whole.
      - The other compares separate amounts.
  - id: q9
    type: order
    difficulty: 2
    prompt: Sort these prices in descending order.
    items:
      - Coat, £40
      - Boots, £25
      - Hat, £9
      - Socks, £3
    explanation: Descending goes from the largest to the smallest.
    hints: [To descend is to go down., So start high., Find the dearest item first.]
  - id: q10
    type: chooseOne
    difficulty: 2
    prompt: You filter a list to show only Leeds. What has happened to the other rows?
    options:
      - They are hidden
      - They are deleted: filter-deletes
      - They are at the bottom: That would be sorting.
      - They say Leeds: A filter changes no data.
    explanation: Clear the filter to see them again.
    hints:
      - Recall Raj's list.
      - Think what happened when he cleared the filter.
      - Nothing was lost.
  - id: q11
    type: chooseOne
    difficulty: 3
    prompt: Jan sorts only the Name column. Now people have the wrong phone numbers. What should she do?
    options:
      - Sort the phone column as well: The numbers still would not match the names.
      - Undo, then sort the whole table
      - Add a filter: That only hides rows.
      - Save and reopen it: That keeps the mistake.
    explanation: Selecting the whole table keeps each row together.
    hints:
      - The names moved, and the numbers did not.
      - First she must reverse that.
      - Then every column must move together.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Every formula starts with [an equals sign|a letter|a pound sign]. To multiply, use a [star|slash|colon].
    explanation: The equals sign tells the sheet to calculate.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: z2
    pool: quiz
    type: number
    difficulty: 2
    prompt: B2 holds 6 and C2 holds 7. What does =B2*C2 show?
    answer: 42
    sum: 6 * 7
    mistakes:
      - '13': A star means multiply.
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Swap
          - label: Calculate
      steps:
        - Put each cell's number in place of its name.
        - Do what the sign says.
    explanation: 6 × 7 = 42.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which cells are in the range C2:C4? Choose all that apply.
    options:
      - C3
      - C4
      - B3: That is in another column.
      - C5: The range stops at row 4.
      - C2
    explanation: The colon means "to".
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You change a price, but the total stays the same. What is the likely cause?
    options:
      - The total uses SUM with a range: That would update.
      - The price is in currency format: Format does not stop a formula.
      - The total was typed as a number
      - The heading is bold: That changes only the look.
    explanation: Only a formula with cell names updates by itself.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Which tool shows only the orders from March?
    options:
      - Sort: That shows all rows, in order.
      - SUM: That adds numbers.
      - Currency: That is a format.
      - Filter
    explanation: A filter hides the rows that do not match.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What does a bar chart need, so that others can understand it? Choose all that apply.
    options:
      - Its formulas on show: Readers need the results.
      - Labels on its axes
      - A photo behind it: That makes it harder to read.
      - A title
    explanation: The title and labels say what the bars mean.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which formula adds all the cells from A1 to A9?
    options:
      - =SUM(A1:A9)
      - SUM(A1:A9): no-equals
      - =A1+A9: That adds only two cells.
      - =MAX(A1:A9): That finds the largest.
    explanation: SUM adds a range, and a formula starts with an equals sign.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which chart best shows how a temperature changes through a day?
    options:
      - A line chart
      - A pie chart: That shows shares of a whole.
      - A bar chart: That is better for comparing separate amounts.
    explanation: A line shows change over time.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: You want the highest score at the top of a table. What do you do?
    options:
      - Sort by score, ascending: That puts the lowest first.
      - Sort by surname, descending: That orders the names.
      - Sort by score, descending
      - Widen the column: That does not change the order.
    explanation: Descending puts the largest first.
templates:
  - id: sum-range
    difficulty: 2
    pool: practice
    let: a = 2..9; b = 11..19; c = 3..9; d = 40..60
    prompt: What answer does =SUM(B2:B4) give?
    diagram:
      kind: table
      title: Parcels sent
      rows:
        - Row | A | B
        - 1 | Day | Parcels
        - 2 | Mon | $a
        - 3 | Tue | $b
        - 4 | Wed | $c
        - 5 | Thu | $d
    working:
      - Find the cells from B2 to B4: $a, $b and $c
      - Add them: a + b + c
    mistakes:
      - a + c: The colon means "to", so include B3.
      - a + b + c + d: The range stops at B4.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - Row: Goes across
      - Column: Goes down
      - Cell: One box
      - Range: A block of boxes
    explanation: These are the parts of every spreadsheet.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: s2
    type: number
    difficulty: 3
    prompt: B2 holds 10, B3 holds 4, B4 holds 7 and B5 holds 2. What does =SUM(B3:B5) show?
    answer: 13
    sum: 4 + 7 + 2
    mistakes:
      - '23': The range starts at B3.
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Find the range
          - label: Add
      steps: [List each cell from the first to the last., Add their numbers.]
    explanation: 4 + 7 + 2 = 13.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each aim to a tool.
    pairs:
      - Put names from A to Z: Sort
      - Show only unpaid bills: Filter
      - Add a column of costs: SUM
      - Show pounds and pence: Currency format
      - Find the top mark: MAX
    explanation: Each tool answers a different question.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: s4
    type: sort
    difficulty: 2
    prompt: Will each entry calculate an answer?
    groups:
      'Yes':
        - =A1+A2
        - =SUM(C1:C8)
        - =D4*E4
      'No':
        - A1+A2
        - Add C1 to C8
    misconception: no-equals
    explanation: A formula starts with an equals sign.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Choose the best chart for each purpose.
    text: For shares of one total, use a [pie|line|bar] chart. For a trend over months, use a [line|pie] chart. Smallest first is [ascending|descending|filtered] order.
    explanation: Choose the chart that answers your question.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
  - id: s6
    type: order
    difficulty: 1
    prompt: Put the steps for making a chart in order.
    items: [Enter the data, Select the data and its headings, Insert the chart, Give the chart a title]
    explanation: The chart is drawn from the cells that you select.
    hints:
      - Find the column letter, and then the row number.
      - Think what you want the sheet to show.
      - Work one step at a time.
